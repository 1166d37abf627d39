{% extends "admin/import_export/export.html" %}

{% block content_title %}<h1>{{ opts.verbose_name }}のエクスポート</h1>{% endblock %}

{% block content %}
  <p>一覧で検索・絞り込みをしていた場合は、その結果だけを書き出します。</p>
  <form method="post">
    {% csrf_token %}
    <fieldset class="module aligned">
      <div class="form-row">
        {{ form.format.errors }}
        <div class="flex-container">{{ form.format.label_tag }} {{ form.format }}</div>
      </div>
    </fieldset>
    <div class="submit-row"><input type="submit" class="default" value="ダウンロード"></div>
  </form>
{% endblock %}

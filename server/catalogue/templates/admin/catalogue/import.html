{% extends "admin/import_export/import.html" %}
{% load admin_urls static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'catalogue/admin.css' %}">
{% endblock %}

{% block content_title %}<h1>{{ opts.verbose_name }}のインポート</h1>{% endblock %}

{% block confirm_import_form %}
  <form action="{% url opts|admin_urlname:'process_import' %}" method="post">
    {% csrf_token %}
    {% for field in confirm_form %}{{ field }}{% endfor %}
    <p class="import-summary">
      追加 {{ result.totals.new }}件、変更 {{ result.totals.update }}件、変更なし {{ result.totals.skip }}件
    </p>
    <p>まだ保存されていません。内容を確認して「この内容で取り込む」を押してください。</p>
    <div class="submit-row">
      <input type="submit" class="default" name="confirm" value="この内容で取り込む">
      <a class="closelink" href="{% url opts|admin_urlname:'import' %}">ファイルを選び直す</a>
    </div>
  </form>
{% endblock %}

{% block import_form %}
  <ul class="import-guide">
    <li>エクスポートしたファイルを編集して選んでください。次の画面で内容を確認してから保存します。</li>
    <li>使える見出し：{{ fields_list.0.1|join:"、" }}（順不同。「メモ」「備考」の列は読み飛ばします）</li>
    {% if opts.model_name == "course" %}
      <li>新しいコースは「コースID」を空にします。</li>
    {% else %}
      <li>「コースID」「区分」「ホール番号」が同じホールは上書きし、それ以外は追加します。</li>
    {% endif %}
    <li>空のセルは値を消します。ファイルにない列と行は変更しません。</li>
  </ul>
  <form method="post" enctype="multipart/form-data">
    {% csrf_token %}
    {{ form.resource }}
    <fieldset class="module aligned">
      <div class="form-row">
        {{ form.import_file.errors }}
        <div class="flex-container">{{ form.import_file.label_tag }} {{ form.import_file }}</div>
        <div class="help" id="id_import_file_helptext">{{ form.import_file.help_text }}</div>
      </div>
    </fieldset>
    <div class="submit-row"><input type="submit" class="default" value="内容を確認する"></div>
  </form>
{% endblock %}

{% block errors %}
  <p class="errornote">処理できない行があるため、何も取り込んでいません。</p>
  <ul>
    {% for row in result.error_rows %}<li>{{ row.number }}行目：{{ row.errors.0.error }}</li>{% endfor %}
  </ul>
{% endblock %}

{% block validation_errors %}
  <p class="errornote">
    {{ result.invalid_rows|length }}行にエラーがあるため、何も取り込んでいません。ファイルを直して、もう一度選んでください。
  </p>
  <table class="import-errors">
    <thead><tr><th>行</th><th>列</th><th>内容</th></tr></thead>
    <tbody>
      {% for row in result.invalid_rows %}
        {% for column, messages in row.error_dict.items %}
          <tr>
            <td>{{ row.number }}行目</td>
            <td>{% if column != "__all__" %}{{ column }}{% endif %}</td>
            <td>{{ messages|join:" " }}</td>
          </tr>
        {% endfor %}
      {% endfor %}
    </tbody>
  </table>
{% endblock %}

{% block preview %}
  {% if result.valid_rows %}<div class="import-changes">{{ block.super }}</div>{% endif %}
{% endblock %}

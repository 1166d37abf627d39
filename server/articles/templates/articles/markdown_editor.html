<div class="markdown-editor" data-preview-url="{% url 'admin:articles_article_preview' %}" data-upload-url="{% url 'admin:articles_article_upload_image' %}">
  <div class="markdown-editor-input">
    <div class="markdown-editor-toolbar">
      <button type="button" class="button" data-block="true" data-before="## " data-placeholder="見出し">見出し</button>
      <button type="button" class="button" data-before="**" data-placeholder="強調する文字" data-after="**">太字</button>
      <button type="button" class="button" data-block="true" data-before="- " data-placeholder="項目">箇条書き</button>
      <button type="button" class="button" data-block="true" data-before="1. " data-placeholder="手順">番号</button>
      <button type="button" class="button" data-block="true" data-before="&gt; " data-placeholder="引用する文">引用</button>
      <button type="button" class="button" data-block="true" data-before="| " data-placeholder="項目" data-after=" | 内容 |&#10;| --- | --- |&#10;| 風速 | 5 m/s |">表</button>
      <button type="button" class="button" data-before="[" data-placeholder="リンクの文字" data-after="](https://)">リンク</button>
      <button type="button" class="button" data-select-image>画像</button>
      <input type="file" accept="{{ accepted_media_types }}" aria-label="本文に追加する画像" hidden>
    </div>
    {% include "django/forms/widgets/textarea.html" %}
    <div role="status"></div>
  </div>
  <div class="markdown-editor-preview" role="region" aria-label="プレビュー"></div>
</div>

'use strict';

const PREVIEW_DELAY_MS = 300;
const CONNECTION_ERROR = '通信できませんでした。本文はそのまま残っています。もう一度お試しください。';

function initializeEditor(editor) {
  const textarea = editor.querySelector('textarea');
  const fileInput = editor.querySelector('input[type=file]');
  const status = editor.querySelector('[role=status]');
  const preview = editor.querySelector('.markdown-editor-preview');
  let previewTimer;

  async function postField(url, name, value) {
    const body = new FormData();
    body.set('csrfmiddlewaretoken', textarea.form.elements.csrfmiddlewaretoken.value);
    body.set(name, value);
    try {
      const response = await fetch(url, { method: 'POST', body });
      return await response.json();
    } catch {
      return { error: CONNECTION_ERROR };
    }
  }

  async function updatePreview() {
    const markdown = textarea.value;
    const { html, error } = await postField(editor.dataset.previewUrl, 'body', markdown);
    if (markdown !== textarea.value) return;
    if (error) preview.textContent = error;
    // The server renders Markdown with raw HTML disabled.
    else preview.innerHTML = html;
  }

  function insertMarkup({ before, placeholder, after = '', block }) {
    const { selectionStart, selectionEnd, value } = textarea;
    const text = value.slice(selectionStart, selectionEnd) || placeholder;
    const prefix = block && selectionStart > 0 ? `\n\n${before}` : before;
    const suffix = block ? `${after}\n\n` : after;
    textarea.setRangeText(prefix + text + suffix);
    const textStart = selectionStart + prefix.length;
    textarea.focus();
    textarea.setSelectionRange(textStart, textStart + text.length);
    updatePreview();
  }

  async function uploadImage() {
    const [file] = fileInput.files;
    if (!file) return;
    status.textContent = '画像をアップロードしています…';
    const { name, error } = await postField(editor.dataset.uploadUrl, 'image', file);
    fileInput.value = '';
    status.textContent = error ?? '画像を追加しました。[ ] の中の文字が、画像の説明になります。';
    if (name) {
      insertMarkup({ before: '![', placeholder: '画像の説明', after: `](${name})`, block: true });
    }
  }

  for (const button of editor.querySelectorAll('[data-before]')) {
    button.addEventListener('click', () => insertMarkup(button.dataset));
  }
  editor.querySelector('[data-select-image]').addEventListener('click', () => fileInput.click());
  fileInput.addEventListener('change', uploadImage);
  textarea.addEventListener('input', () => {
    clearTimeout(previewTimer);
    previewTimer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
  });
  updatePreview();
}

document.addEventListener('DOMContentLoaded', () => {
  document.querySelectorAll('.markdown-editor').forEach(initializeEditor);
});

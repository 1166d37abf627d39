.markdown-editor { display: flex; flex: 1; flex-wrap: wrap; gap: 16px; min-width: 0; }
.markdown-editor-input { display: flex; flex: 1 1 360px; flex-direction: column; gap: 8px; }
.markdown-editor-input textarea { box-sizing: border-box; flex: 1; width: 100%; min-height: 480px; padding: 12px; font-size: 15px; line-height: 1.7; }
.markdown-editor-toolbar { display: flex; flex-wrap: wrap; gap: 6px; }
.markdown-editor-toolbar .button { height: auto; padding: 8px 12px; }
.markdown-editor [role='status'] { min-height: 1.5em; font-weight: bold; }
.markdown-editor-preview { box-sizing: border-box; width: 360px; max-width: 100%; height: 560px; padding: 20px; overflow: auto; border-radius: 20px; background: #000; color: #e5e7eb; font-size: 15px; line-height: 1.9; overflow-wrap: anywhere; }
.markdown-editor-preview:empty::before { color: #a6adb8; content: '本文を入力すると、ここにプレビューが表示されます。'; }

/* The id selector outranks the admin's own rules for headings, lists and tables in forms. */
#content .markdown-editor-preview * { margin: 0; padding: 0; background: none; color: inherit; font-size: inherit; line-height: inherit; text-transform: none; }
#content .markdown-editor-preview > * { margin-bottom: 16px; }
#content .markdown-editor-preview :is(h1, h2, h3) { margin-top: 24px; border: 0; color: #fff; font-size: 19px; font-weight: bold; }
#content .markdown-editor-preview h3 { font-size: 16px; }
#content .markdown-editor-preview :is(ul, ol) { padding-left: 24px; }
#content .markdown-editor-preview li { list-style: inherit; }
#content .markdown-editor-preview blockquote { padding-left: 14px; border-left: 3px solid #a78bfa; font-weight: bold; }
#content .markdown-editor-preview a { color: #c4b5fd; text-decoration: underline; }
#content .markdown-editor-preview :is(img, table) { width: 100%; border-radius: 12px; }
#content .markdown-editor-preview :is(th, td) { padding: 6px; border-bottom: 1px solid #333; font-size: 13px; white-space: normal; }

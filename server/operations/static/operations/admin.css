/* Overrides the theme variables of Django's admin; light-dark() follows its theme switch. */
html:root,
html:root[data-theme] {
  color-scheme: light dark;

  --primary: #14324f;
  --secondary: #14324f;
  --accent: #ffffff;
  --header-bg: #0b1d30;
  --header-color: #ffffff;
  --breadcrumbs-bg: #14324f;
  --breadcrumbs-fg: #dbe7f3;
  --link-fg: light-dark(#0b5fa5, #8cc8ff);
  --link-hover-color: light-dark(#083f6e, #c2e2ff);
  --link-selected-fg: light-dark(#083f6e, #c2e2ff);
  --button-bg: #3d5873;
  --button-hover-bg: #2b4259;
  --default-button-bg: #0b5fa5;
  --default-button-hover-bg: #083f6e;
  --object-tools-bg: #0b5fa5;
  --object-tools-hover-bg: #083f6e;
  --selected-row: light-dark(#e6f1fb, #14324f);
  --font-family-primary: system-ui, 'Hiragino Sans', 'Yu Gothic UI', 'Noto Sans CJK JP', sans-serif;
}

html:root[data-theme='light'] {
  color-scheme: light;
}

html:root[data-theme='dark'] {
  color-scheme: dark;
}

#site-name {
  font-size: 1.125rem;
  font-weight: 700;
}

#content h1 {
  color: var(--body-fg);
  font-weight: 700;
}

#result_list td,
#result_list tbody th {
  vertical-align: middle;
}

.badge {
  display: inline-block;
  padding: 1px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.badge-success {
  background: light-dark(#dcf3e3, #12391f);
  color: light-dark(#14582b, #a6e5b9);
}

.badge-warning {
  background: light-dark(#fdf0cf, #433208);
  color: light-dark(#6b4a00, #f7d888);
}

.badge-error {
  background: light-dark(#fde1df, #4d1512);
  color: light-dark(#8f1a12, #ffb8b2);
}

.badge-neutral {
  background: light-dark(#e8ebee, #30363c);
  color: light-dark(#444c55, #cdd4db);
}

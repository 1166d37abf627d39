.import-summary {
  font-size: 1.125rem;
  font-weight: 700;
}

#content .import-guide {
  margin: 0 0 16px;
  padding-left: 20px;
}

.import-errors {
  width: 100%;
}

.import-errors td:not(:last-child) {
  white-space: nowrap;
}

.import-changes :is(th, td) {
  min-width: 2em;
  padding: 6px 4px;
  font-size: 0.75rem;
}

.import-changes {
  overflow-x: auto;
}

#holes-group .vTextField {
  width: 6em;
}

#holes-group .vIntegerField {
  width: 3.5em;
}

#holes-group .coordinate {
  width: 7em;
}

#holes-group .errorlist {
  min-width: 10em;
}

/* Each row already shows its section and number. */
#holes-group td.original p {
  display: none;
}

#holes-group tr.has_original td {
  padding-top: 8px;
}

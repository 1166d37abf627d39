// Map services copy a position as "35.681236, 139.767125": fill both inputs from one paste.
document.addEventListener('paste', (event) => {
  const latitudeInput = event.target;
  if (!latitudeInput.matches('input.coordinate[name$="lat"]')) return;

  const text = event.clipboardData.getData('text').normalize('NFKC');
  const position = /^\s*(\d+\.\d+)[,\s]+(\d+\.\d+)\s*$/.exec(text);
  if (!position) return;

  event.preventDefault();
  const longitudeInput = latitudeInput.form.elements[latitudeInput.name.replace(/lat$/, 'lon')];
  latitudeInput.value = position[1];
  longitudeInput.value = position[2];
});

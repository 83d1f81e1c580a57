const slotForm = document.querySelector('form[data-slot-picker]');

/** Names the selected start on the submit button. */
function updateSubmitLabel() {
  const selectedInput = slotForm.querySelector('input:checked');
  if (selectedInput) {
    slotForm.querySelector('button').textContent = selectedInput.dataset.label;
  }
}

if (slotForm) {
  slotForm.addEventListener('change', updateSubmitLabel);
  updateSubmitLabel();
}

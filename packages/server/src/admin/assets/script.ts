/** What HTML cannot do: printing, going back, one post per double click, and searched lists. */
export const script = /* JS */ `
for (const button of document.querySelectorAll('[data-print]')) {
  button.addEventListener('click', () => print());
}

document.querySelector('[data-back]')?.addEventListener('click', () => history.back());

for (const form of document.querySelectorAll('form[method=post]')) {
  form.addEventListener('submit', (event) => {
    if (form.ariaBusy) event.preventDefault();
    form.ariaBusy = 'true';
  });
  addEventListener('pageshow', () => (form.ariaBusy = null));
}

for (const input of document.querySelectorAll('[data-options-from]')) {
  const select = document.getElementById(input.getAttribute('aria-controls'));
  input.addEventListener('keydown', (event) => event.key === 'Enter' && event.preventDefault());
  input.addEventListener('input', async () => {
    const q = input.value;
    const response = await fetch(input.dataset.optionsFrom + '?' + new URLSearchParams({ q }));
    const html = await response.text();
    if (!response.ok || response.redirected || q !== input.value) return;

    const chosen = select.selectedOptions[0];
    select.querySelectorAll('option:not([value=""])').forEach((option) => option.remove());
    select.insertAdjacentHTML('beforeend', html);
    const found = [...select.options].map((option) => option.value).filter(Boolean);
    if (chosen.value && !found.includes(chosen.value)) select.add(chosen);
    select.value = (q && found[0]) || chosen.value;
  });
}
`;

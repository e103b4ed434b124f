/** Screens under the top one stay in the document, so locators match only what is visible. */
export function getByRole(page, role, name) {
  return page.getByRole(role, {name, exact: true}).filter({visible: true});
}

export const getButton = (page, name) => getByRole(page, 'button', name);
export const getStatus = (page, name) => getByRole(page, 'status', name);
export const getTextbox = (page, name) => getByRole(page, 'textbox', name);

export function getText(page, text) {
  return page.getByText(text, {exact: true}).filter({visible: true});
}

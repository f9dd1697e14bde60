export const getButton = (page, name) => page.getByRole("button", { name, exact: true });

export const pressButton = (page, name) => getButton(page, name).click();

export const pressRadio = (page, name) => page.getByRole("radio", { name, exact: true }).click();

export const pressTab = (page, name) => page.getByRole("tab", { name }).click();

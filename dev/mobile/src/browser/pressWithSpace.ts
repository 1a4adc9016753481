/** react-native-web lets Space press only buttons. */
export const pressWithSpace = (event: KeyboardEvent) => {
  const control = event.target as HTMLElement;
  if (event.key !== ' ' || !control.matches('[role=checkbox], [role=radio], [role=tab]')) return;
  event.preventDefault();
  if (!event.repeat) control.click();
};

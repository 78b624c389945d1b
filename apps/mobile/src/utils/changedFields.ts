/** What was edited in a form. Sending the rest too would undo another phone's changes. */
export const changedFields = <Values extends object>(opened: Values, now: Values) =>
  Object.fromEntries(
    Object.entries(now).filter(([name, value]) => value !== opened[name as keyof Values]),
  ) as Partial<Values>;

/** Returns one function that calls each of `cleanups` in order. */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach(cleanUp => cleanUp());
}

/**
 * Calls `onChange(getValue())` now, and whenever an update of `stores` changes that value.
 * Returns the unbind function.
 */
export function bindValue(stores, getValue, onChange) {
  let value = getValue();
  onChange(value);

  function checkValue() {
    const nextValue = getValue();
    if (nextValue !== value) {
      value = nextValue;
      onChange(value);
    }
  }

  return combineCleanups(stores.map(store => store.subscribe(checkValue)));
}

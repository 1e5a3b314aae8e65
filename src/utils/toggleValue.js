export const toggleValue = (values, value) =>
  values.includes(value)
    ? values.filter(otherValue => otherValue !== value)
    : [...values, value];

/** Makes fast-check generate the same cases on every run. */
export const PROPERTY_OPTIONS = {seed: 20270107};

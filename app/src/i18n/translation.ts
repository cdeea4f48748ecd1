/** The same keys as the English texts, so that the compiler says when one is missing. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

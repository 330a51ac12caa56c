/** The English keys, plus the `_few` plural forms that Bosnian adds. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
} & { [key: `${string}_few`]: string };

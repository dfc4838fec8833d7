/** The shape of a Korean section in another language, which may add `_one` forms. */
export type Translation<Korean> = {
  [Key in keyof Korean]: Korean[Key] extends string ? string : Translation<Korean[Key]>;
} & { [Key in keyof Korean & string as `${Key}_one`]?: string };

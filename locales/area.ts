type Differences<Strings> = {
  [Key in keyof Strings]?: Strings[Key] extends string ? string : Differences<Strings[Key]>;
};

/** i18next's key types pass over numeric keys, which the scales use. */
type TextKeyed<Strings> = Strings extends string
  ? Strings
  : { [Key in keyof Strings as `${Key & (string | number)}`]: TextKeyed<Strings[Key]> };

/** One area's wording: UK English in full, and what US English says differently. */
export function area<const Strings>(
  gb: Strings,
  us: Differences<NoInfer<Strings>> = {},
): { gb: TextKeyed<Strings>; us: Differences<Strings> } {
  return { gb: gb as TextKeyed<Strings>, us };
}

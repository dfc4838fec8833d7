/** Data on its way. Every react-query result is one. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}

export const mapLoaded = <From, To>(
  { data, error, refetch }: Loadable<From>,
  change: (data: From) => To,
): Loadable<To> => ({
  data: data === undefined ? undefined : change(data),
  error,
  refetch,
});

export const bothLoaded = <A, B>(a: Loadable<A>, b: Loadable<B>): Loadable<[A, B]> => ({
  data: a.data === undefined || b.data === undefined ? undefined : [a.data, b.data],
  error: a.error ?? b.error,
  refetch: () => [a.refetch(), b.refetch()],
});

/** Every Firestore document and Auth account that holds the member's uid, nickname or number in any form. */
export async function tracesOf({ db, auth }, { id, nickname, phone }) {
  const number = `${phone.slice(-8, -4)}[ -]?${phone.slice(-4)}`;
  const trace = new RegExp([id, nickname, number, `"${phone.slice(-4)}"`].join('|'));
  const collections = await Promise.all((await db.listCollections()).map((collection) => collection.get()));
  const everything = [
    ...collections.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()])),
    ...(await auth.listUsers()).users.map((user) => [`auth/${user.uid}`, user]),
  ];
  return everything.filter((entry) => trace.test(JSON.stringify(entry))).map(([path]) => path);
}

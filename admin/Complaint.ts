/** Something that the operator can put right. Its message is all that is printed. */
export class Complaint extends Error {}

export function complain(message: string): never {
  throw new Complaint(message);
}

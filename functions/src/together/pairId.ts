/** The id of a member's invitation to a booking, or of their request to a join. */
export const pairId = (parentId: string, userId: string) => `${parentId}_${userId}`;

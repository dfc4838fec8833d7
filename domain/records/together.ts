import type { Instant } from '../time';

export interface Invitation {
  id: string;
  bookingId: string;
  fromUserId: string;
  toUserId: string;
  status: 'sent' | 'accepted' | 'declined' | 'expired';
}

export interface Join {
  id: string;
  bookingId: string;
  hostId: string;
  openSeats: number;
  memberIds: string[];
  status: 'open' | 'full' | 'closed';
}

export interface ChatMessage {
  id: string;
  joinId: string;
  senderId: string | null;
  text: string;
  sentAt: Instant;
}

export interface TogetherCollections {
  invitations: Invitation;
  joins: Join;
  messages: ChatMessage;
}

import { BookingDetailScreen } from '@/screens/booking/BookingDetailScreen';
import { BookingResultScreen } from '@/screens/booking/BookingResultScreen';
import { BookOptionsScreen } from '@/screens/booking/BookOptionsScreen';
import { BookSummaryScreen } from '@/screens/booking/BookSummaryScreen';
import { BookTimeScreen } from '@/screens/booking/BookTimeScreen';
import { MyBookingsScreen } from '@/screens/booking/MyBookingsScreen';
import { PaymentScreen } from '@/screens/payment/PaymentScreen';

export const bookingRoutes = {
  BookTime: { screen: BookTimeScreen, linking: 'book/:venueId/time' },
  BookOptions: { screen: BookOptionsScreen, linking: 'book/:venueId/options' },
  BookSummary: { screen: BookSummaryScreen, linking: 'book/:venueId/summary' },
  Payment: { screen: PaymentScreen, linking: 'book/:venueId/payment' },
  BookingResult: { screen: BookingResultScreen, linking: 'bookings/:bookingId/result' },
  BookingDetail: { screen: BookingDetailScreen, linking: 'bookings/:bookingId' },
  MyBookings: { screen: MyBookingsScreen, linking: 'bookings' },
};

import { StaffBookingScreen } from '@/screens/staff/StaffBookingScreen';
import { StaffCheckInScreen } from '@/screens/staff/StaffCheckInScreen';
import { StaffCloseBayScreen } from '@/screens/staff/StaffCloseBayScreen';
import { StaffDeskScreen } from '@/screens/staff/StaffDeskScreen';
import { StaffPhoneBookingScreen, StaffWalkInScreen } from '@/screens/staff/StaffGuestScreens';
import { StaffMoveScreen } from '@/screens/staff/StaffMoveScreen';
import { StaffNewsScreen } from '@/screens/staff/StaffNewsScreen';
import { StaffRefundsScreen } from '@/screens/staff/StaffRefundsScreen';
import { StaffSearchScreen } from '@/screens/staff/StaffSearchScreen';
import { StaffSettingsScreen } from '@/screens/staff/StaffSettingsScreen';
import { StaffTotalsScreen } from '@/screens/staff/StaffTotalsScreen';

export const staffRoutes = {
  StaffDesk: { screen: StaffDeskScreen, linking: 'staff' },
  StaffCheckIn: { screen: StaffCheckInScreen, linking: 'staff/check-in' },
  StaffPhoneBooking: { screen: StaffPhoneBookingScreen, linking: 'staff/phone-booking' },
  StaffWalkIn: { screen: StaffWalkInScreen, linking: 'staff/walk-in' },
  StaffBooking: { screen: StaffBookingScreen, linking: 'staff/bookings/:bookingId' },
  StaffMove: { screen: StaffMoveScreen, linking: 'staff/bookings/:bookingId/move' },
  StaffCloseBay: { screen: StaffCloseBayScreen, linking: 'staff/bays/:bayId/close' },
  StaffSearch: { screen: StaffSearchScreen, linking: 'staff/search' },
  StaffNews: { screen: StaffNewsScreen, linking: 'staff/news' },
  StaffRefunds: { screen: StaffRefundsScreen, linking: 'staff/refunds' },
  StaffTotals: { screen: StaffTotalsScreen, linking: 'staff/totals' },
  StaffSettings: { screen: StaffSettingsScreen, linking: 'staff/settings' },
};

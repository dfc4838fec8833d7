import { StaffDeskScreen } from '@/screens/staff/StaffDeskScreen';

export const staffRoutes = {
  StaffDesk: { screen: StaffDeskScreen, linking: 'staff' },
};

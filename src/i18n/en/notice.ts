import type * as ko from '../ko/notice';
import type { Translation } from '../translation';

export const notice: Translation<typeof ko.notice> = { title: 'Alerts' };

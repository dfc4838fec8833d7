import { localNumber } from '@domain/member/phone';
import { staffGrantsAt } from '@domain/queries/operator';
import { readRecord, readRecords } from '@functions/store/reads';
import type { Command } from 'commander';
import pMap from 'p-map';
import { printTable, type Terminal } from '../terminal';
import { mobileArgument } from '../typed/argument';
import { venueNamed } from '../venues/venueCode';
import { linkStaff } from './linkStaff';

export function addStaffCommands(program: Command, { out, connect }: Terminal) {
  program.commandsGroup('Staff:');
  program
    .command('grant-staff')
    .description("make someone a venue's staff, even before they sign up")
    .argument('<phone>', 'their mobile number', mobileArgument)
    .argument('<venue>', 'its code')
    .action(async (phone: string, code: string) => {
      const server = await connect();
      const venue = await venueNamed(server, code);
      const { member, formerVenue } = await linkStaff(server, phone, venue.id);
      out.log(
        member
          ? `${localNumber(phone)} (${member.nickname}) is staff of ${venue.name}.`
          : `${localNumber(phone)} has not signed up, and will be staff of ${venue.name} on doing so.`,
      );
      if (formerVenue && formerVenue.id !== venue.id)
        out.log(`That replaces their link to ${formerVenue.name}.`);
    });
  program
    .command('revoke-staff')
    .description('take the staff link away')
    .argument('<phone>', 'their mobile number', mobileArgument)
    .action(async (phone: string) => {
      const { formerVenue } = await linkStaff(await connect(), phone, null);
      const news = formerVenue ? `is no longer staff of ${formerVenue.name}` : 'was not staff of any venue';
      out.log(`${localNumber(phone)} ${news}.`);
    });
  program
    .command('list-staff')
    .description('list the numbers granted at a venue')
    .argument('<venue>', 'its code')
    .action(async (code: string) => {
      const server = await connect();
      const venue = await venueNamed(server, code);
      const grants = await readRecords(server, staffGrantsAt(venue.id));
      const lines = await pMap(grants, async ({ id, userId }): Promise<[string, object]> => {
        const member = await readRecord(server, 'users', userId);
        return [localNumber(id), { 'signed up': member !== null, nickname: member?.nickname ?? '' }];
      });
      printTable(out, lines, `${venue.name} has no staff. See grant-staff.`);
    });
}

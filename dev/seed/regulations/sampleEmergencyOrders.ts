import { addDays, type CalendarDate } from '@ptarmigan/domain/dates/calendarDate';

/** One opening and one closure in force, one closure to come, and one without an end. */
export function buildSampleEmergencyOrdersJson(today: CalendarDate): string {
  return JSON.stringify([
    {
      number: 'SAMPLE-01',
      action: 'opening',
      areas: ['22A'],
      huntCodes: ['RM844'],
      startsAt: addDays(today, -3),
      endsAt: `${addDays(today, 27)} 11:59 PM`,
      text: 'The fall quota was not met, so RM844 opens with a quota of 10 antlered bulls.',
    },
    {
      number: 'SAMPLE-02',
      action: 'closure',
      areas: ['15'],
      species: ['black bear'],
      startsAt: `${addDays(today, -1)} 6:00 AM`,
      endsAt: addDays(today, 20),
      text: 'Black bear hunting in Unit 15 is closed while biologists capture and collar bears.',
    },
    {
      number: 'SAMPLE-03',
      action: 'closure',
      areas: ['10'],
      species: ['caribou'],
      startsAt: `${addDays(today, 5)} 11:59 PM`,
      endsAt: addDays(today, 19),
      text: 'Caribou hunting on Adak Island closes for an aerial survey of the herd.',
    },
    {
      number: 'SAMPLE-04',
      action: 'closure',
      huntCodes: ['RG231'],
      startsAt: `${addDays(today, -2)} 11:59 PM`,
      text: 'RG231 has reached its quota of 6 points. A billy counts as 1 point and a nanny as 2.',
    },
  ]);
}

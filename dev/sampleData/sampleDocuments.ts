import type { AttachmentKind } from '../../src/domain/attachments/attachment';
import type { RecordInput } from '../../src/domain/records/record';
import { createSeededRandom } from './seededRandom';

export const SAMPLE_CATEGORIES = [
  { code: 'ADM', name: 'Administration' },
  { code: 'FIN', name: 'Finance' },
  { code: 'HR', name: 'Human resources' },
];

/** Dates are offsets from today, so the sample has overdue and due records on any day. */
export interface SampleDocument {
  fields: Pick<RecordInput, 'direction' | 'title' | 'organization' | 'status'> & Partial<RecordInput>;
  categoryCode: string;
  ageDayCount: number;
  deadlineDayOffset?: number;
  photoKinds?: AttachmentKind[];
}

type Row = [
  ageDayCount: number,
  categoryCode: string,
  title: string,
  organization: string,
  status: RecordInput['status'],
  extras?: Partial<RecordInput> & Pick<SampleDocument, 'deadlineDayOffset' | 'photoKinds'>,
];

// prettier-ignore
const RECENT_INCOMING: Row[] = [
  [0, 'GEN', 'Notice of water main works', 'Water Board', 'pending', { handler: 'J. Rivera', externalDocNo: 'WB-4471', deadlineDayOffset: 7 }],
  [2, 'FIN', 'Quarterly audit: request for ledgers', 'Regional Audit Office', 'in_progress', { handler: 'A. Chen', externalDocNo: 'RAO/112', deadlineDayOffset: 0, photoKinds: ['cover', 'other'] }],
  [9, 'ADM', 'Fire safety inspection findings', 'County Fire Service', 'in_progress', { handler: 'J. Rivera', externalDocNo: 'CFS/26/0318', deadlineDayOffset: -2, photoKinds: ['cover', 'receipt'], notes: 'Two extinguishers on the second floor are past their service date. Contractor booked.' }],
  [15, 'GEN', 'Invitation to the spring forum', 'Chamber of Commerce', 'completed', { handler: 'M. Okafor' }],
  [20, 'FIN', 'Lease renewal for the annex building', 'Harbour Estates', 'archived', { handler: 'A. Chen', archiveLocation: 'Cabinet B, box 12', photoKinds: ['cover', 'receipt', 'archive_proof'] }],
  [26, 'ADM', 'Lift maintenance contract', 'Watson & Partners', 'pending', { handler: 'A. Chen', deadlineDayOffset: -5 }],
  [27, 'HR', 'Pension scheme enrolment changes', 'National Pensions Office', 'in_progress', { handler: 'J. Rivera', deadlineDayOffset: 3 }],
  [29, 'GEN', 'Consultation on parking permits', 'City Council', 'pending', { deadlineDayOffset: 5 }],
  [33, 'ADM', 'Insurance schedule for review', 'Northgate Mutual', 'in_progress', { handler: 'J. Rivera', deadlineDayOffset: 16 }],
  [36, 'HR', 'First aid training dates', 'Red Lane Training', 'pending', { handler: 'M. Okafor' }],
  [124, 'FIN', 'Stormwater levy assessment', 'City Treasury', 'archived', { handler: 'A. Chen', archiveLocation: 'Cabinet A, box 7' }],
  [163, 'GEN', 'Drinking water test results', 'Public Health Lab', 'archived', { handler: 'J. Rivera', archiveLocation: 'Cabinet A, box 7' }],
];

// prettier-ignore
const RECENT_OUTGOING: Row[] = [
  [1, 'FIN', 'Ledgers for the quarterly audit', 'Regional Audit Office', 'pending', { signer: 'L. Moreau' }],
  [6, 'ADM', 'Order for extinguisher servicing', 'SafeGuard Systems', 'in_progress', { signer: 'L. Moreau' }],
  [13, 'GEN', 'Acceptance of the forum invitation', 'Chamber of Commerce', 'completed', { signer: 'D. Haddad' }],
  [19, 'FIN', 'Signed lease for the annex building', 'Harbour Estates', 'archived', { signer: 'L. Moreau', archiveLocation: 'Cabinet B, box 12', photoKinds: ['receipt'] }],
  [44, 'ADM', 'Reply on meter access', 'Water Board', 'completed', { signer: 'D. Haddad' }],
];

const ROUTINE_SUBJECTS = [
  { categoryCode: 'GEN', title: 'Road closure notice', organization: 'Highways Department' },
  { categoryCode: 'GEN', title: 'Membership renewal', organization: 'Archives Association' },
  { categoryCode: 'GEN', title: 'Request for information', organization: 'Eastbridge Gazette' },
  { categoryCode: 'ADM', title: 'Cleaning contract review', organization: 'Brightwell Services' },
  { categoryCode: 'ADM', title: 'Waste collection schedule', organization: 'City Council' },
  { categoryCode: 'ADM', title: 'Boiler service report', organization: 'Hale Heating' },
  { categoryCode: 'FIN', title: 'Monthly account statement', organization: 'Meridian Bank' },
  { categoryCode: 'FIN', title: 'Grant progress report', organization: 'Community Fund' },
  { categoryCode: 'HR', title: 'Employment reference', organization: 'Northern College' },
];

const ROUTINE_DOCUMENT_COUNT = 140;

function buildDocument(direction: RecordInput['direction'], row: Row): SampleDocument {
  const [ageDayCount, categoryCode, title, organization, status, extras = {}] = row;
  const { deadlineDayOffset, photoKinds, ...otherFields } = extras;
  const fields = { direction, title, organization, status, ...otherFields };
  return { fields, categoryCode, ageDayCount, deadlineDayOffset, photoKinds };
}

function buildRoutineDocuments(): SampleDocument[] {
  const random = createSeededRandom(2026);
  return Array.from({ length: ROUTINE_DOCUMENT_COUNT }, (_, index) => {
    const { categoryCode, title, organization } = random.pickItem(ROUTINE_SUBJECTS);
    const ageDayCount = 30 + random.pickInteger(140);
    const archiveLocation = ageDayCount > 60 ? `Cabinet A, box ${11 - Math.floor(ageDayCount / 30)}` : '';
    const status = archiveLocation ? 'archived' : 'completed';
    const direction = index % 5 < 3 ? 'in' : 'out';
    const person =
      direction === 'in'
        ? { handler: random.pickItem(['J. Rivera', 'A. Chen', 'M. Okafor']) }
        : { signer: random.pickItem(['L. Moreau', 'D. Haddad']) };
    return buildDocument(direction, [
      ageDayCount,
      categoryCode,
      title,
      organization,
      status,
      { archiveLocation, ...person },
    ]);
  });
}

/** Oldest first, which is the order of numbering. */
export function listSampleDocuments(): SampleDocument[] {
  return [
    ...RECENT_INCOMING.map((row) => buildDocument('in', row)),
    ...RECENT_OUTGOING.map((row) => buildDocument('out', row)),
    ...buildRoutineDocuments(),
  ].sort((left, right) => right.ageDayCount - left.ageDayCount);
}

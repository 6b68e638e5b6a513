import escapeHtml from 'escape-html';

interface Letter {
  organization: string;
  title: string;
}

const LETTERHEAD_COLORS = ['#1F5C8B', '#8B2F2A', '#2D6A4F', '#5B3F8C'];

const BODY_LINES = [
  'Dear Sir or Madam,',
  '',
  'We write with reference to the matter named above and to our',
  'earlier correspondence. Please find the particulars set out in the',
  'enclosed schedule, which replaces all previous versions.',
  '',
  'We would be grateful if you could confirm receipt of this letter and',
  'let us have your reply by the date shown. Should you need further',
  'information, our office is open on weekdays from nine until five.',
  '',
  'Please quote our reference in all correspondence.',
  '',
  'Yours faithfully,',
];

/** A signed and stamped letter on a desk, as SVG. The image converter stand-in turns it into a JPEG. */
export function drawLetter({ organization, title }: Letter): Uint8Array {
  const color = LETTERHEAD_COLORS[organization.length % LETTERHEAD_COLORS.length];
  const body = BODY_LINES.map((line, index) => `<text x="150" y="${580 + index * 44}">${line}</text>`);
  return new TextEncoder().encode(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <rect width="1200" height="1600" fill="#B9AE9C"/>
    <g transform="rotate(-0.8 600 800)" font-family="Liberation Serif, serif" font-size="31" fill="#2A2A2E">
      <rect x="56" y="54" width="1100" height="1508" fill="#00000026"/>
      <rect x="48" y="44" width="1100" height="1508" fill="#FCFBF7"/>
      <circle cx="196" cy="200" r="46" fill="${color}"/>
      <text x="196" y="218" font-size="52" text-anchor="middle" fill="#FCFBF7">${escapeHtml(organization.charAt(0))}</text>
      <text x="268" y="200" font-size="52" font-weight="bold" fill="${color}">${escapeHtml(organization)}</text>
      <text x="268" y="242" font-size="26" fill="#6A6A70">14 Market Street, Eastbridge</text>
      <rect x="150" y="286" width="900" height="5" fill="${color}"/>
      <text x="150" y="480" font-size="38" font-weight="bold">${escapeHtml(title)}</text>
      ${body.join('')}
      <path d="M160 1240c40-110 70-70 40-10s60-70 80-30 40-30 70-10 60 0 110-20" fill="none" stroke="#1B2F7A" stroke-width="5"/>
      <g transform="rotate(-9 860 1290)" stroke="#23429B" fill="none" opacity="0.8">
        <rect x="690" y="1230" width="340" height="120" rx="14" stroke-width="7"/>
        <text x="860" y="1310" font-size="56" font-weight="bold" text-anchor="middle" fill="#23429B">RECEIVED</text>
      </g>
    </g>
  </svg>`);
}

import sharp from 'sharp';
import {selectCyclically} from './people';

const backgrounds = [
  '#FFE0CC',
  '#DCEBF7',
  '#E3F1E0',
  '#F3E4F2',
  '#FBF0CF',
  '#E4E6F5',
  '#DDF0EE',
];
const skinTones = ['#F6D3B9', '#8D5A3B', '#E2B08A', '#5E3B28', '#C68B5F'];
const hairColours = [
  '#5A3825',
  '#1E1A18',
  '#2E2420',
  '#B9B4AE',
  '#A9552B',
  '#1E1A18',
];
const clothes = [
  '#23395B',
  '#6B2D3C',
  '#2F5D50',
  '#3B3B42',
  '#B85C1E',
  '#5B4B8A',
  '#33658A',
  '#7A6A53',
];

// Each style has a shape behind the head and one over the forehead.
const hairStyles = [
  [
    'M27 44a23 25 0 0 1 46 0l3 34H24Z',
    'M31 44c1-16 9-22 19-22s18 6 19 22c-8-3-17-8-22-15-3 7-9 12-16 15Z',
  ],
  [
    '',
    'M31 44c-3-18 8-24 19-24s22 6 19 24c-2-7-4-11-7-12-8 2-16 2-24 0-3 1-5 5-7 12Z',
  ],
  [
    'M24 40a26 24 0 1 1 52 0 26 24 0 1 1-52 0Z',
    'M31 40c2-13 10-17 19-17s17 4 19 17c-10-10-28-10-38 0Z',
  ],
  [
    '',
    'M31 45c-4-16 4-27 21-26 13 0 21 9 17 26-2-6-3-10-6-14-9 5-18 4-26 3-3 3-5 6-6 11Z',
  ],
  [
    'M41 17a9 8 0 1 1 18 0 9 8 0 1 1-18 0Z',
    'M31 44c-1-16 8-23 19-23s20 7 19 23c-3-8-10-13-19-14-9 1-16 6-19 14Z',
  ],
  [
    '',
    'M32 38c2-11 9-15 18-15s16 4 18 15c-8-9-28-9-36 0ZM32 49c2 26 34 26 36 0-4 7-6 13-18 13s-14-6-18-13Z',
  ],
] as const;

const GLASSES =
  '<path d="M37 42h10v8H37ZM53 42h10v8H53ZM47 45h6" fill="none" stroke="#1F1F1F" stroke-width="1.2" stroke-linejoin="round"/>';

function renderSvg(shapes: string): Promise<Buffer> {
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();
}

export function drawHeadShot(index: number): Promise<Buffer> {
  const [backHair, frontHair] = selectCyclically(hairStyles, index);
  const skin = selectCyclically(skinTones, index);
  const hair = selectCyclically(hairColours, index + Math.floor(index / 6));
  return renderSvg(`
    <rect width="100" height="100" fill="${selectCyclically(backgrounds, index)}"/>
    <path d="${backHair}" fill="${hair}"/>
    <path d="M12 100c2-18 14-25 38-25s36 7 38 25Z" fill="${selectCyclically(clothes, index)}"/>
    <path d="M39 75l11 19 11-19Z" fill="#FFFFFF"/>
    <path d="M43 62h14v14l-7 8-7-8Z" fill="${skin}"/>
    <ellipse cx="50" cy="46" rx="18" ry="22" fill="${skin}"/>
    <path d="${frontHair}" fill="${hair}"/>
    <path d="M42 46v.5M58 46v.5" stroke="#1F1F1F" stroke-width="3" stroke-linecap="round"/>
    <path d="M44 56q6 6 12 0Z" fill="#FFFFFF"/>
    ${index % 4 === 3 ? GLASSES : ''}`);
}

export function drawLogo(colour: string, shape: string): Promise<Buffer> {
  return renderSvg(`
    <rect width="100" height="100" fill="${colour}"/>
    <path d="${shape}" fill="none" stroke="#FFFFFF" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>`);
}

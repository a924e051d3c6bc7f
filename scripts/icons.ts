// Draws the app icon and writes every size of it. Run with `npx tsx scripts/icons.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const GROUND = '#131313';
const [PINK, ORANGE] = ['#FF6B9D', '#FF6B35'];
const ANDROID_RES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Likeness/Images.xcassets';

// A sitter in an oval mount, on Android's 108-unit canvas. All of it lies within the 66-unit circle
// that every launcher keeps.
const MOUNT = 'M54 24a24 30 0 1 0 0 60a24 30 0 1 0 0-60zM54 27a21 27 0 1 1 0 54a21 27 0 1 1 0-54z';
const HEAD = 'M54 37a9 10.5 0 1 0 0 21a9 10.5 0 1 0 0-21z';
const SHOULDERS = 'M40.3 69.6C43 63.6 48 61 54 61s11 2.6 13.7 8.6A18 24 0 0 1 40.3 69.6z';
const MARK = [MOUNT, HEAD, SHOULDERS].join('');
const SWEEP = { startX: 34, startY: 28, endX: 74, endY: 80 };

const svg = (cornerRadius: number) => `
<svg xmlns="http://www.w3.org/2000/svg" viewBox="12 12 84 84" width="1024" height="1024">
  <linearGradient id="sweep" gradientUnits="userSpaceOnUse"
    x1="${SWEEP.startX}" y1="${SWEEP.startY}" x2="${SWEEP.endX}" y2="${SWEEP.endY}">
    <stop stop-color="${PINK}"/><stop offset="1" stop-color="${ORANGE}"/>
  </linearGradient>
  <rect x="12" y="12" width="84" height="84" rx="${cornerRadius}" fill="${GROUND}"/>
  <path d="${MARK}" fill="url(#sweep)"/>
</svg>`;

const androidVector = `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="${MARK}">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
${Object.entries({ ...SWEEP, startColor: PINK, endColor: ORANGE })
  .map(([name, value]) => `                android:${name}="${value}"`)
  .join('\n')} />
        </aapt:attr>
    </path>
</vector>
`;

function write(file: string, contents: string | Buffer) {
  const path = join(__dirname, '..', file);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

const draw = (size: number, cornerRadius: number) =>
  sharp(Buffer.from(svg(cornerRadius))).resize(size);

async function main() {
  const rounded = (size: number) => draw(size, 19).png().toBuffer();
  write('src/assets/icon.png', await rounded(240));
  write(`${IOS_ASSETS}/LaunchMark.imageset/mark.png`, await rounded(360));
  // The App Store refuses an icon with alpha.
  const square = await draw(1024, 0).removeAlpha().png().toBuffer();
  write(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, square);
  write(`${ANDROID_RES}/drawable/mark.xml`, androidVector);
  // For Android 7, which has no adaptive icons.
  write(`${ANDROID_RES}/mipmap-xxxhdpi/ic_launcher.png`, await rounded(192));
}

void main();

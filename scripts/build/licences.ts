// Collects the licence texts of what the app ships, for its Licences screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const SHIPPED = `
  @react-native-async-storage/async-storage @react-native-camera-roll/camera-roll
  @react-native-community/netinfo @react-native-community/slider
  @react-native-vector-icons/fontawesome6 @react-navigation/native @react-navigation/native-stack
  @reduxjs/toolkit axios comlink crc-32 fflate idb-keyval immer react react-native
  react-native-haptic-feedback react-native-image-picker react-native-linear-gradient
  react-native-safe-area-context react-native-screens react-native-web react-redux redux
  toastify-react-native zod`;

function termsOf(name: string) {
  const folder = join(ROOT, 'node_modules', name);
  const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
  const read = (entry: string) => readFileSync(join(folder, entry), 'utf8');
  const terms: string = file ? read(file) : JSON.parse(read('package.json')).license;
  // Lines are joined into paragraphs, which a narrow screen wraps for itself.
  return terms
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

// The model's package names its licence, Apache 2.0, without the text. TypeScript's has it plain.
const model = { name: 'MediaPipe BlazeFace, by Google LLC', terms: termsOf('typescript') };
const libraries = SHIPPED.trim()
  .split(/\s+/)
  .map(name => ({ name, terms: termsOf(name) }));
writeFileSync(join(ROOT, 'src/assets/licences.json'), JSON.stringify([model, ...libraries]));

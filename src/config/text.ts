// All of the interface's text. The engine words its own errors, which the command shares.
import type { Notice } from 'likeness-engine';
import type { LibraryErrorCode } from '../services/photoLibrary/types';
import { MESSAGE_LIMIT } from '../types/feedback';
import { FREE_SAVES } from './limits';

const faces = (count: number) => (count === 1 ? '1 face' : `${count} faces`);

const detectionLimits =
  'Faces in illustrations and paintings, profile faces and faces smaller than 24 px tall may not be detected.';
const detectionAdvice =
  'Crop the photo closer to the person, or photograph the print again: nearer, straight on and in good light.';

export const text = {
  appName: 'Likeness',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  tryAgain: 'Try again',
  backHome: 'Back to Home',
  openSettings: 'Open Settings',
  savesLeft: (left: number) =>
    left > 0 ? `${left} of ${FREE_SAVES} free saves left` : 'Free saves: 0 left',
  unexpected: { title: 'Something went wrong', body: 'Nothing was changed. Please try again.' },
  startFailed: {
    title: "Likeness couldn't start",
    body: 'Your projects are untouched. Free some storage if this device is full, then try again.',
  },
  writeFailed: "Your latest changes couldn't be stored. Free some storage to keep them.",

  library: {
    'access-denied': {
      title: 'Allow access to your photos',
      body: 'Likeness needs it to open the photo that you choose, and to reopen it later. Photos never leave this phone.',
    },
    'add-denied': {
      title: 'Allow Likeness to add photos',
      body: 'It needs this permission to put the sharpened copy in your library.',
    },
    unavailable: {
      title: 'Photo no longer available',
      body: 'It was deleted, or is no longer shared with Likeness.',
    },
    'in-cloud': {
      title: "This photo isn't on this phone",
      body: 'It is kept in the cloud. Go online so that it can be downloaded, then try again.',
    },
    'pick-failed': {
      title: "That photo couldn't be read",
      body: 'Check that it opens in your gallery and that some storage is free, then choose it again.',
    },
    'save-failed': {
      title: "The photo couldn't be saved",
      body: 'Check that some storage is free, then try again.',
    },
  } satisfies Record<LibraryErrorCode, { title: string; body: string }>,

  home: {
    headline: 'Bring a face back into focus',
    promise: 'Sharpens faces only. Colours stay as they are, and photos stay on this device.',
    choose: 'Choose photo',
    sample: 'Try a sample',
    sampleCredit:
      "The sample is a public-domain photograph of an expedition in 1897, from the Gramps project's examples.",
    recent: 'Recent',
    emptyTitle: 'No photos yet',
    emptyHint: 'Choose a scan or a snapshot of an old print to bring its faces into focus.',
    faces,
    project: (count: number, date: string) => `Photo with ${faces(count)}, opened ${date}`,
    remove: 'Remove',
    removeProject: (count: number, date: string) => `Remove ${faces(count)}, opened ${date}`,
    removeTitle: 'Remove this project?',
    removeBody: 'Its strengths are forgotten. The photo and your saved copies are not touched.',
  },

  shared: {
    title: 'Shared photos',
    hint: 'You have shared only some photos with Likeness. You can share more in Settings.',
    empty: 'No photos are shared yet',
    photo: (position: number) => `Photo ${position}`,
  },

  detecting: {
    opening: 'Opening the photo…',
    searching: 'Finding faces…',
    noFace: { title: 'No face found', body: `${detectionLimits}\n\n${detectionAdvice}` },
    edited: 'The photo has changed, so its faces were found again.',
  },

  editor: {
    faces,
    faceOf: (index: number, count: number) => `Face ${index} of ${count}`,
    face: (index: number) => `Face ${index}`,
    faceState: (index: number, state: string) => `Face ${index}, ${state}`,
    strengthOf: (strength: number) => `strength ${strength}`,
    restored: 'restored',
    strength: 'Strength',
    dial: (index: number) => `Strength of face ${index}`,
    restore: 'Restore',
    restoreCaption: 'Back to the original',
    wholePhoto: 'Whole photo',
    closeUp: 'Close-up',
    compare: 'Compare',
    compareHint: 'Hold to see the original',
    split: 'Split',
    splitHandle: 'Line between the original and the sharpened photo',
    original: 'Original',
    sharpened: 'Sharpened',
    previewFailed: "The preview couldn't be drawn",
    missing: 'Someone missing?',
    missingBody: `${detectionAdvice}\n\n${detectionLimits}`,
    save: 'Save',
    notices: {
      reduced: 'This photo is very large, so it was reduced to 4096 px on its long edge.',
      'deep-colour': 'This photo has more than 8 bits a channel. It opens and saves with 8.',
      cmyk: 'This is a CMYK file for print. It opens and saves as RGB.',
    } satisfies Record<Notice, string>,
  },

  save: {
    title: 'Save',
    cost: `This uses 1 of your ${FREE_SAVES} free saves`,
    unlimited: 'Pro: unlimited saves',
    details: (width: number, height: number) =>
      `A new PNG of ${width} × ${height} px. Your original is never changed.`,
    confirm: 'Save photo',
    unchanged: 'Every face is at 0, so the copy will be the same as the original. Save it anyway?',
    confirmUnchanged: 'Save anyway',
    saving: 'Saving…',
    noCost: 'No save was used.',
    saved: 'Saved',
    whereTo: {
      photos:
        "The copy is in your photo library. It keeps the original's date, so look beside the original, or under recently added.",
      downloads: "The copy is in your browser's downloads. It keeps the original's date.",
    },
    done: 'Done',
    keepEditing: 'Keep editing',
  },

  pro: {
    name: 'Pro',
    link: 'Likeness Pro',
    headline: 'Save the whole album',
    benefits: ['One payment', 'Unlimited saves', 'No renewal, nothing to cancel', 'No ads'],
    plan: 'Pro, once',
    noPrice: 'Price unavailable',
    buy: 'Buy',
    restore: 'Restore purchase',
    owned: 'You have Pro',
    ownedBody: 'Save as many photos as you like. There is nothing to renew.',
    standIn: 'A browser has no app store, so this purchase is a stand-in. Nothing is charged.',
    outcomes: {
      owned: 'Pro is unlocked',
      pending: 'The store is waiting for approval or payment. Pro unlocks as soon as it comes.',
      cancelled: 'The purchase was cancelled. Nothing was charged.',
      'nothing-to-restore': 'No purchase was found for this store account.',
      'store-error': "The store couldn't be reached. Check your connection and try again.",
    },
  },

  settings: {
    title: 'Settings',
    largeText: 'Large text',
    haptics: 'Haptics',
  },

  contact: {
    title: 'Contact and Feedback',
    category: 'Category',
    categories: { bug: 'Bug', question: 'Question', idea: 'Idea' },
    message: 'Message',
    replyHint: 'If you would like a reply, include your email address. No photo is ever attached.',
    count: (length: number) => `${length} / ${MESSAGE_LIMIT}`,
    empty: 'Write a message first.',
    tooLong: `Shorten the message to ${MESSAGE_LIMIT} characters.`,
    deviceInfo: 'Include device info',
    send: 'Send',
    noAddress: 'This build has no feedback address, so messages stay queued on this device.',
    outbox: 'Your messages',
    statuses: { queued: 'Queued', sent: 'Sent', failed: 'Failed' },
    statusHints: {
      queued: 'It is tried again at each launch and when you come back online.',
      sent: 'Thank you.',
      failed: 'The server refused it. Your text is kept here to copy.',
    },
  },

  about: {
    title: 'About and limitations',
    version: (version: string) => `Version ${version}`,
    summary:
      'Likeness sharpens the lightness of each face and nothing else. It works offline, photos never leave this device, and there are no ads or tracking.',
    limitsTitle: 'Limitations',
    limits: [
      'It does not invent detail. It only makes what is already in the photo easier to see.',
      'Profile faces, hidden faces and faces smaller than 24 px tall may not be found.',
      'Illustrations, anime and paintings are not supported. In our tests all 14 flat cartoons were turned away, but 16 of 18 paintings and drawings still opened.',
      'Copies are saved as PNG, which is larger than JPEG but keeps every colour. The date taken is kept and the location is not.',
      'Photos above 52 megapixels, or too large for the free memory, are reduced to 4096 px.',
    ],
    creditsTitle: 'Credits',
    credits: [
      "Faces are found with Google's MediaPipe BlazeFace model (Apache License 2.0).",
      'Icons are Font Awesome Free, by Fonticons, Inc. (SIL OFL 1.1 and CC BY 4.0).',
    ],
    licences: 'Licences',
  },
};

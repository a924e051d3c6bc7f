import { parseSync, traverse } from '@babel/core';

const words = text => new Set(text.trim().split(/\s+/));

const HERMES_GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array
  Int8Array Intl JSON Map Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect
  RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError Uint16Array Uint32Array
  Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet arguments atob btoa decodeURI
  decodeURIComponent encodeURI encodeURIComponent escape globalThis isFinite isNaN parseFloat
  parseInt undefined unescape`);

const REACT_NATIVE_GLOBALS = words(`
  AbortController AbortSignal Blob File FileReader FormData Headers Request Response URL
  URLSearchParams WebSocket XMLHttpRequest __DEV__ __d __r cancelAnimationFrame clearImmediate
  clearInterval clearTimeout console fetch global navigator performance process queueMicrotask
  requestAnimationFrame requestIdleCallback cancelIdleCallback self setImmediate setInterval setTimeout window`);

/** Methods that Node and Chromium have, and that Hermes or React Native's polyfills may not. */
const MISSING_METHODS = words(`
  DisplayNames ListFormat PluralRules RelativeTimeFormat Segmenter fromAsync groupBy
  isWellFormed randomUUID throwIfAborted toSorted toWellFormed transferToFixedLength`);

/**
 * Lists what a bundle uses and Hermes lacks, as `{ name, line, column, isMethod }`. A global does
 * not count in a module that tests for it with `typeof`.
 */
export function findMissingApis(code) {
  const uses = [];
  const guarded = new Set();
  const keyOf = path =>
    `${path.find(({ parentPath }) => parentPath.isProgram()).key} ${path.node.name}`;
  traverse(parseSync(code, { babelrc: false, configFile: false, sourceType: 'script' }), {
    ReferencedIdentifier(path) {
      const { name, loc } = path.node;
      if (
        HERMES_GLOBALS.has(name) ||
        REACT_NATIVE_GLOBALS.has(name) ||
        path.scope.getBinding(name)
      ) {
        return;
      }
      if (path.parent.operator === 'typeof') {
        guarded.add(keyOf(path));
      }
      uses.push({ name, ...loc.start, key: keyOf(path), isMethod: false });
    },
    MemberExpression({ node: { computed, property } }) {
      if (!computed && MISSING_METHODS.has(property.name)) {
        uses.push({ name: property.name, ...property.loc.start, isMethod: true });
      }
    },
  });
  return uses.filter(({ key }) => !guarded.has(key));
}

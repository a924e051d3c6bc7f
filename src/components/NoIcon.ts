/** Both bundlers put this in place of the old icon fonts that the toast library asks for. */
export default () => null;

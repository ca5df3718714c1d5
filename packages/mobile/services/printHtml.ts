import { printAsync } from 'expo-print';

/** In points. iOS ignores the document's `@page` margin. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS rejects when the user closes the print dialog without printing.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

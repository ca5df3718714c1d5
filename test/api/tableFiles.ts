import writeWorkbook from 'write-excel-file/universal';

export function createCsvFile(lines) {
  return { name: 'table.csv', bytes: Buffer.from(lines.join('\r\n')) };
}

/** `rowsBySheet` maps each sheet name to its rows. */
export async function createXlsxFile(rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'yyyy/m/d',
  }));
  const blob = await writeWorkbook(sheets).toBlob();
  return { name: 'table.xlsx', bytes: Buffer.from(await blob.arrayBuffer()) };
}

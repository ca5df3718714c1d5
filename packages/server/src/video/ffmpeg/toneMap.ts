/*
 * Converts BT.2020 HDR to BT.709 with one lookup table for each of the Y, Cb and Cr planes. The
 * exact conversion, through linear RGB, costs more than decoding the video and needs zscale, which
 * some ffmpeg builds lack. This one is exact for greys, and its error grows with saturation.
 * The functions build ffmpeg expressions.
 */

/** ffprobe's names for HLG, which iPhone Dolby Vision is based on, and for PQ (HDR10). */
export const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'] as const;
export type HdrTransfer = (typeof HDR_TRANSFERS)[number];

/** Diffuse white, from ITU-R BT.2408. */
const REFERENCE_WHITE_NITS = 203;
const SDR_GAMMA = 2.4;
/** Above this SDR signal level, highlights are compressed so that they do not clip. */
const KNEE = 0.7;
/** Near grey, the BT.2020 to BT.709 gamut matrix reduces to these gains on Cb and Cr. */
const GAMUT_GAINS = { cb: 1.14, cr: 1.77 };
const NEUTRAL_CHROMA_10_BIT = 512;

/** The HLG EOTF of ITU-R BT.2100, for a 1000-nit display. */
function convertHlgToNits(signal: string): string {
  const shadows = `${signal}^2/3`;
  const highlights = `(exp((${signal}-0.55991073)/0.17883277)+0.28466892)/12`;
  return `1000*if(lte(${signal},0.5),${shadows},${highlights})^1.2`;
}

/** The PQ EOTF of ITU-R BT.2100. */
function convertPqToNits(signal: string): string {
  const root = `${signal}^(1/78.84375)`;
  return `10000*(max(0,${root}-0.8359375)/(18.8515625-18.6875*${root}))^(1/0.1593017578125)`;
}

/** `midtoneSlope` is that of the SDR signal against the HDR signal, which scales chroma too. */
const TRANSFER_CURVES = {
  'arib-std-b67': { convertToNits: convertHlgToNits, midtoneSlope: 1 },
  smpte2084: { convertToNits: convertPqToNits, midtoneSlope: 2 },
} satisfies Record<HdrTransfer, unknown>;

/** The filters that convert limited-range HDR frames to BT.709, and tag them so. */
export function buildToneMapFilters(transfer: HdrTransfer): string[] {
  const { convertToNits, midtoneSlope } = TRANSFER_CURVES[transfer];
  const hdrSignal = '((clipval-minval)/(maxval-minval))';
  const sdrSignal = `(${convertToNits(hdrSignal)}/${REFERENCE_WHITE_NITS})^(1/${SDR_GAMMA})`;
  const shoulder = `${KNEE}+(1-${KNEE})*tanh((${sdrSignal}-${KNEE})/(1-${KNEE}))`;
  const luma = `minval+(maxval-minval)*if(lt(${sdrSignal},${KNEE}),${sdrSignal},${shoulder})`;
  const scaleChroma = (gain: number): string =>
    `clip(${NEUTRAL_CHROMA_10_BIT}+${gain * midtoneSlope}*(val-${NEUTRAL_CHROMA_10_BIT}),minval,maxval)`;
  return [
    'format=yuv420p10le',
    `lutyuv=y='${luma}':u='${scaleChroma(GAMUT_GAINS.cb)}':v='${scaleChroma(GAMUT_GAINS.cr)}'`,
    'setparams=colorspace=bt709:color_primaries=bt709:color_trc=bt709',
    // The frames' HDR10 and Dolby Vision metadata no longer describes them.
    'sidedata=mode=delete',
  ];
}

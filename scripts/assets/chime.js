const { Buffer } = require('node:buffer');

const SAMPLE_RATE = 44100;
const DURATION_SECONDS = 2;
const PEAK_AMPLITUDE = 0.97;

// A rising E major arpeggio, played twice. Its energy is at 1.3-4 kHz: above
// the noise of extractor fans, and where phone speakers are loudest.
const NOTE_FREQUENCIES = [1318.5, 1661.2, 1975.5];
const PHRASE_START_SECONDS = [0, 0.75];
const NOTE_INTERVAL_SECONDS = 0.15;
const PARTIAL_AMPLITUDES = [1, 0.5, 0.15];

function calculateNoteSample(frequency, elapsedSeconds) {
  if (elapsedSeconds < 0) {
    return 0;
  }
  const attack = Math.min(1, elapsedSeconds / 0.004);
  return PARTIAL_AMPLITUDES.reduce((sum, amplitude, index) => {
    const harmonic = index + 1;
    const decay = Math.exp(-elapsedSeconds * (3 + 2 * harmonic));
    const phase = 2 * Math.PI * frequency * harmonic * elapsedSeconds;
    return sum + attack * decay * amplitude * Math.sin(phase);
  }, 0);
}

function calculateSample(seconds) {
  let mix = 0;
  for (const phraseStart of PHRASE_START_SECONDS) {
    for (const [index, frequency] of NOTE_FREQUENCIES.entries()) {
      const noteStart = phraseStart + index * NOTE_INTERVAL_SECONDS;
      mix += calculateNoteSample(frequency, seconds - noteStart);
    }
  }
  const fadeOut = Math.min(1, (DURATION_SECONDS - seconds) / 0.2);
  // Soft clipping raises the average level without exceeding full scale.
  return PEAK_AMPLITUDE * fadeOut * Math.tanh(1.4 * mix);
}

/** Returns a mono 16-bit PCM WAV, which both platforms accept for notifications. */
function synthesiseChime() {
  const headerSize = 44;
  const sampleCount = SAMPLE_RATE * DURATION_SECONDS;
  const wav = Buffer.alloc(headerSize + sampleCount * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(sampleCount * 2, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    const sample = Math.round(calculateSample(index / SAMPLE_RATE) * 32767);
    wav.writeInt16LE(sample, headerSize + index * 2);
  }
  return wav;
}

module.exports = { synthesiseChime };

import { SheetError } from '../sheet.types';

const SECONDS_PER_DAY = 86_400;
const CLOCK_TIME =
  /^(\d{1,2})(?:[:.h]?(\d\d))?(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?(?:m\.?)?)? ?(z|utc|[+-]\d\d(?::?\d\d)?)?$/;
const TRAILING_TIME =
  /(?:^|[\s,@]+(?:at )?|(?<=\d)t)(noon|midnight|\d{1,2}(?:[:.]\d\d(?::\d\d)?)? ?[ap]\.? ?(?:m\.?)?|\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:z|utc|[+-]\d\d(?::?\d\d)?)?)$/;
const SERIAL_DATE_TIME = /^(\d{5})([.,]\d+)$/;

export interface TimeOfDay {
  hour: number;
  minute: number;
  second: number;
  /** `unmarked` is a time such as "7:30", which could be in the morning or the evening. */
  notation: '12-hour' | '24-hour' | 'unmarked';
  /** "Z" or "+02:00", when the cell names its own offset. */
  utcOffset?: string;
}

function parseDayFraction(text: string): TimeOfDay {
  const minutes = Math.round(
    (Number(text.replace(',', '.')) * SECONDS_PER_DAY) / 60,
  );
  return {
    hour: Math.floor(minutes / 60),
    minute: minutes % 60,
    second: 0,
    notation: '24-hour',
  };
}

function formatOffset(text: string): string {
  return /\d/.test(text)
    ? `${text.slice(0, 3)}:${text.slice(3).replace(':', '') || '00'}`
    : 'Z';
}

export function parseTimeOfDay(text: string): TimeOfDay {
  const normalized = text
    .toLowerCase()
    .replace(/^(12 )?noon$/, '12 pm')
    .replace(/^(12 )?midnight$/, '12 am');
  if (/^0[.,]\d+$/.test(normalized)) {
    return parseDayFraction(normalized);
  }

  const [, hourText, minuteText = 0, secondText, meridiem, offsetText] =
    CLOCK_TIME.exec(normalized) ?? [];
  const [hour, minute, second] = [
    Number(hourText),
    Number(minuteText),
    Number(secondText ?? 0),
  ];
  const isHourValid = meridiem
    ? hour >= 1 && hour <= 12
    : hour < 24 || (hour === 24 && minute + second === 0);
  if (!hourText || !isHourValid || minute > 59 || second > 59) {
    throw new SheetError(`“${text}” is not a time. Write it like 7:30 PM.`);
  }

  const utcOffset = offsetText && formatOffset(offsetText);
  if (meridiem) {
    return {
      hour: (hour % 12) + (meridiem === 'p' ? 12 : 0),
      minute,
      second,
      notation: '12-hour',
      utcOffset,
    };
  }
  const is24Hour =
    hour > 12 ||
    hourText.startsWith('0') ||
    secondText !== undefined ||
    utcOffset !== undefined;
  return {
    hour,
    minute,
    second,
    notation: is24Hour ? '24-hour' : 'unmarked',
    utcOffset,
  };
}

/** Splits a cell that holds a date, a time or both. The absent part is empty. */
export function splitDateAndTime(text: string): {
  dateText: string;
  timeText: string;
} {
  const [, serialDay, dayFraction] = SERIAL_DATE_TIME.exec(text) ?? [];
  if (serialDay) {
    return { dateText: serialDay, timeText: `0${dayFraction}` };
  }
  if (
    /^(\d{1,4} ?([ap]m?)?|\d{1,2}[.,h]\d+|12 (noon|midnight)|all.day|tb[ad])$/i.test(
      text,
    )
  ) {
    return { dateText: '', timeText: text };
  }
  const match = TRAILING_TIME.exec(text.toLowerCase());
  return { dateText: text.slice(0, match?.index), timeText: match?.[1] ?? '' };
}

/** Splits "7–8:30 PM" into its two times. Any other text is returned as the start. */
export function splitTimeRange(text: string): [start: string, end: string] {
  const time = String.raw`(?:\d{1,2}(?::\d\d)? ?(?:[ap]\.?m?\.?)?|noon|midnight)`;
  const [, start = text, end = ''] =
    new RegExp(`^(${time}) ?(?:[-–—]|to) ?(${time})$`, 'i').exec(text) ?? [];
  return [start.trim(), end];
}

import { pick } from '@react-native-documents/picker';
import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';
import { fetchSubscription, pickTextFile } from '../../src/platform/files';
import { saveFile, shareText } from '../../src/platform/share';

describe('sharing', () => {
  test('says whether the text went anywhere', async () => {
    jest
      .spyOn(Share, 'share')
      .mockResolvedValueOnce({ action: Share.sharedAction })
      .mockResolvedValueOnce({ action: Share.dismissedAction });

    expect([await shareText('K7M4QX'), await shareText('K7M4QX')]).toEqual(['shared', 'cancelled']);
    expect(Share.share).toHaveBeenCalledWith({ message: 'K7M4QX' });
  });

  test('a file keeps its text, and its name cannot leave the folder', async () => {
    const text = '\uFEFF🎿 Zoë,free\r\n';

    expect(await saveFile({ name: '../May/June.csv', mimeType: 'text/csv', text })).toBe('saved');

    const [{ urls, filenames }] = FileShare.open.mock.lastCall;
    expect(urls).toEqual([`data:text/csv;base64,${Buffer.from(text).toString('base64')}`]);
    expect(filenames).toEqual(['..-May-June.csv']);
  });
});

describe('picking a file', () => {
  const pickCalendar = () =>
    pickTextFile({ extension: 'ics', mimeType: 'text/calendar', maxBytes: 20 });
  const file = (text, size) => [{ uri: `data:,${text}`, name: 'work.ics', size }];

  test('gives its name and text', async () => {
    pick.mockResolvedValueOnce(file('BEGIN:VCALENDAR', 15));

    expect(await pickCalendar()).toEqual({ name: 'work.ics', text: 'BEGIN:VCALENDAR' });
    expect(pick).toHaveBeenCalledWith({
      type: Platform.OS === 'ios' ? 'com.apple.ical.ics' : '*/*',
    });
  });

  test('gives nothing when the user backs out', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await pickCalendar()).toBeNull();
  });

  test.each([
    ['is said to be too large', file('x', 21), 'too_large'],
    ['turns out too large', file('x'.repeat(21), null), 'too_large'],
    ['cannot be opened', [{ uri: 'gone', size: 1 }], 'unreadable'],
  ])('names the cause when it %s', async (_case, picked, reason) => {
    pick.mockResolvedValueOnce(picked);

    await expect(pickCalendar()).rejects.toMatchObject({ reason });
  });
});

describe('a subscription link', () => {
  let request;
  beforeEach(() => {
    request = { open: jest.fn(), send: jest.fn(), abort: jest.fn() };
    global.XMLHttpRequest = jest.fn(() => request);
  });

  test.each([' webcal://', 'WEBCALS://', 'http://', 'https://', ''])(
    'that starts with "%s" is fetched over HTTPS',
    async (start) => {
      const fetched = fetchSubscription(`${start}cal.example.com/a.ics?key=1\n`, 100);
      Object.assign(request, { status: 200, responseText: 'BEGIN:VCALENDAR' }).onload();

      expect(await fetched).toBe('BEGIN:VCALENDAR');
      expect(request.open).toHaveBeenCalledWith('GET', 'https://cal.example.com/a.ics?key=1');
    },
  );

  test.each(['', 'my calendar', 'ftp://example.com/a.ics'])(
    '"%s" is refused unsent',
    async (link) => {
      await expect(fetchSubscription(link, 100)).rejects.toMatchObject({ reason: 'bad_link' });
      expect(request.send).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['bad_link', () => Object.assign(request, { status: 404 }).onload()],
    ['unreachable', () => Object.assign(request, { status: 503 }).onload()],
    ['unreachable', () => request.ontimeout()],
    ['too_large', () => request.onprogress({ loaded: 101, total: -1 })],
  ])('fails as %s', async (reason, happen) => {
    const fetched = fetchSubscription('webcal://cal.example.com/a.ics', 100);
    happen();

    await expect(fetched).rejects.toMatchObject({ reason });
    expect(request.abort).toHaveBeenCalledTimes(reason === 'too_large' ? 1 : 0);
  });
});

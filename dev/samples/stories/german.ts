import type { Story } from './story';

const [WIEBKE, JOERG, TILO, UNSAVED] = [0, 1, 2, 3];

// prettier-ignore
export const GERMAN_STORY: Story = {
  groupName: 'Hüttenwochenende',
  people: ['Wiebke', 'Jörg', 'Tilo', '+49 171 3920042'],
  opening: [
    [null, 'Jörg hat die Gruppe „Hüttenwochenende“ erstellt.'],
    [null, 'Jörg hat dich hinzugefügt.'],
    [JOERG, 'Die Hütte ist gebucht! Abfahrt *Samstag um 8*', { at: '18:05' }],
    [WIEBKE, 'Großartig 🎉 Wer hat den Schlüssel?'],
    [JOERG, 'Liegt im Schuppen, der Code ist ```4812```', { isReply: true }],
    [TILO, 'Was kochen wir?', { poll: { Käsespätzle: 3, Linsensuppe: 1 } }],
    [UNSAVED, 'Hallo, hier ist Frieda. Ich bringe Kuchen mit', { isEdited: true }],
    [WIEBKE, 'Geschafft, 1.840 Meter', { at: '12:40', photo: { subject: 'mountains', light: 'day' } }],
    [JOERG, '', { attachment: 'voice' }],
    [TILO, '', { isDeleted: true }],
    [TILO, 'Die Wanderkarte gibt es hier: https://example.org/karte'],
    [JOERG, 'Der Spiegel am Auto ist gemeldet. Schadennummer 4471902356, Rückfragen unter 030 23125042'],
    [WIEBKE, '', { attachment: 'sticker' }],
    [JOERG, 'Gute Nacht von der Terrasse', { at: '21:30', photo: { subject: 'mountains', light: 'night' } }],
  ],
  smallTalk: {
    variables: {
      place: ['am Bahnhof', 'auf dem Markt', 'im Café', 'an der Brücke', 'vor dem Kino'],
      day: ['Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag', 'Sonntag'],
      count: ['5', '10', '15', '20', '30'],
    },
    exchanges: [
      [[0, 'Bleibt es bei {day}?'], [1, 'Ja, wir treffen uns {place}', { isReply: true }], [0, 'Prima 👍']],
      [[0, 'Ich komme {count} Minuten später'], [1, 'Kein Stress'], [2, 'Ich bestelle schon mal']],
      [[0, 'Wo ist bloß meine Mütze?'], [1, 'Die hattest du {place} noch'], [0, 'Gefunden, sie war im Ärmel 🙈']],
      [[0, 'Was schulde ich dir fürs Tanken?'], [1, '{count} Euro, hat aber Zeit'], [0, 'Ist überwiesen']],
      [[0, 'Für {day} ist Regen angesagt'], [1, 'Es gibt kein schlechtes Wetter, nur _falsche_ Kleidung'], [2, 'Das sagst du jedes Mal']],
      [[0, 'Noch eins vom Wochenende', { photo: { subject: 'mountains', light: 'dawn' } }], [1, 'Wunderschön'], [2, 'Da müssen wir wieder hin']],
      [[0, 'Einkaufsliste:\n- Brötchen\n- Äpfel\n- Bergkäse'], [1, 'Und Kaffee, bitte!'], [0, 'Steht drauf']],
      [[0, 'Gut nach Hause gekommen?'], [1, 'Gerade eben. Danke für den schönen Tag'], [0, 'Bis {day}!']],
    ],
  },
};

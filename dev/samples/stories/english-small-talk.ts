import type { SmallTalk } from './story';

// prettier-ignore
export const ENGLISH_SMALL_TALK: SmallTalk = {
  variables: {
    place: ['the market', 'the castle', 'the station', 'the old bookshop', 'the harbour', 'the park', 'the museum', 'the corner café'],
    day: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
    time: ['9:15', 'ten', '11:30', 'noon', 'half two', 'four', '6:45', 'seven'],
    food: ['soup', 'risotto', 'dumplings', 'lemon cake', 'fish stew', 'pancakes', 'noodles', 'custard tarts'],
    item: ['umbrella', 'charger', 'blue scarf', 'camera', 'notebook', 'water bottle', 'bike light'],
    count: ['5', '10', '12', '15', '20', '25', '40'],
  },
  exchanges: [
    [[0, 'Are we still on for {day}?'], [1, 'Yes! Outside {place} at {time}', { isReply: true }], [0, 'Perfect']],
    [[0, 'Running {count} minutes late, sorry'], [1, 'No rush, I only just got here'], [0, 'Order me a coffee? ☕'], [1, 'Already did']],
    [[0, 'Have you seen my {item}?'], [1, 'You had it at {place}'], [0, 'Found it. It was in my bag the whole time'], [2, 'Classic 😂']],
    [[0, 'Making {food} on {day}, there will be plenty'], [1, 'Count me in'], [2, 'What can I bring?'], [0, 'Just bread, and maybe a chair', { isReply: true }]],
    [[0, 'Finally went through the photos'], [0, '', { photo: { subject: 'mountains', light: 'sunset' } }], [1, 'That one needs a frame'], [2, 'New wallpaper, thank you']],
    [[0, 'The trains are off again'], [1, 'There is a bus from {place} every {count} minutes'], [0, 'Lifesaver 🙏']],
    [[0, 'I think you would like this: https://example.org/stories/{count}'], [1, 'Saved for the train'], [1, 'Read it. The ending!'], [0, 'I *know*']],
    [[0, 'How did it go on {day}?'], [1, 'Better than I expected. They asked about the project for most of the hour, then showed me round the building and introduced the team. I should hear by the end of next week.'], [0, 'That sounds really promising'], [2, 'Fingers crossed 🤞']],
    [[0, 'Easier to say than to type'], [0, '', { attachment: 'voice' }], [1, 'Ha! Agreed on all points']],
    [[0, 'What do I owe you for the tickets?'], [1, '{count} each, whenever you like', { isReply: true }], [0, 'Sent'], [1, 'Got it, thanks']],
    [[0, 'Shopping list so far:\n- eggs\n- lemons\n- olive oil\n- something for {day}'], [1, 'And coffee. We are _completely_ out'], [0, 'Noted']],
    [[0, 'It is pouring here'], [1, 'Blue sky at {place} ☀️'], [0, 'Nobody likes a show-off']],
    [[0, 'Can we move it to {time}?', { isEdited: true }], [1, 'Fine by me'], [2, 'I might be a bit late, start without me'], [0, '👍']],
    [[0, 'Just tried the {food} near {place}'], [1, 'And?'], [0, 'Ten out of ten. We are going back on {day}'], [2, 'You said that about the last one']],
    [[0, 'I finished the book'], [1, 'No spoilers, I have {count} pages left'], [0, 'My lips are sealed 🤐']],
    [[0, 'Good news, the parcel turned up'], [1, 'Where was it?'], [0, 'Next door, behind a plant pot, since {day}'], [1, '', { attachment: 'sticker' }]],
    [[0, 'Fancy a walk later?'], [1, 'Only if it ends at {place}'], [0, 'Deal. I will knock at {time}'], [1, 'Bring my {item} if you remember']],
    [[0, 'Road closed near {place} until {day}. Please allow extra time.', { isForwarded: true }], [1, 'Thanks, I will cycle'], [2, 'Good to know']],
    [[0, '', { isDeleted: true }], [1, 'Too late, I saw that'], [0, 'You saw nothing']],
    [[0, 'Look what I found on my old phone', { photo: { subject: 'city', light: 'dawn', isPortrait: true } }], [1, 'Take me back'], [2, 'That was the morning we climbed up to the castle'], [0, 'My legs remember']],
    [[0, 'Call when you have a minute? Nothing urgent'], [1, 'In a meeting until {time}, straight after'], [0, 'Thanks x']],
    [[0, 'Could you send the recipe for the {food}?'], [1, 'There is no recipe. Low heat, more butter than feels right, and do not touch it for {count} minutes'], [0, 'I will report back'], [0, 'It worked!! 🎉']],
    [[0, 'Home safe?'], [1, 'Just got in. Thanks for today'], [2, 'Same, that was lovely']],
    [[0, 'Thinking about the next trip already'], [1, 'Mountains or sea?'], [0, 'Why not both', { isReply: true }], [2, 'I will look at trains on {day}'], [1, 'Somewhere with good {food}, please']],
  ],
};

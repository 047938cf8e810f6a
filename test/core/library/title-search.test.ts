import { createTitleSearch } from '../../../src/core/library/title-search';

const TITLES = ['Landlord, March to June', 'Hüttenwochenende', 'Grandma 💛', 'Dad (2)'];

describe('createTitleSearch', () => {
  it.each([
    ['  ', TITLES],
    ['HUTTEN', ['Hüttenwochenende']],
    ['june landlord', ['Landlord, March to June']],
    ['and', ['Landlord, March to June', 'Grandma 💛']],
    ['💛', ['Grandma 💛']],
    ['(2', ['Dad (2)']],
    ['landlord dad', []],
  ])('finds the titles for the query %j', (query, expectedTitles) => {
    expect(createTitleSearch(TITLES, (title) => title)(query)).toEqual(expectedTitles);
  });

  it('folds each title once, however often it searches', () => {
    const getTitle = jest.fn((title: string) => title);
    const searchTitles = createTitleSearch(TITLES, getTitle);

    ['d', 'da', 'dad'].forEach(searchTitles);

    expect(getTitle).toHaveBeenCalledTimes(TITLES.length);
  });
});

import journeys from '../../playwright.config.mjs';

export default { ...journeys, testDir: '.', outputDir: '../../out/tours', timeout: 600_000 };

title: A Library Made of Ice
tier: 3
steps:
  - read: In central Antarctica, snow almost never melts. Each year's fall is pressed into ice, sealing in tiny bubbles of the atmosphere.
  - spell: Spell "atmosphere".
    answer: atmosphere
  - read: Scientists drill out long cylinders called ice cores. One, about two miles deep, reaches back 800 thousand years. Thin layers of ash in the ice mark ancient eruptions.
  - spell: What are the cylinders called?
    answer: ice cores
    acceptedAnswers: [ice core, cores]
  - spell: About how many miles deep is that core?
    answer: 2
    acceptedAnswers: [two]
  - read: The bubbles show that temperature and carbon dioxide have risen and fallen together. There is more of that gas in the air today than at any time in the core's record.
  - spell: What has risen and fallen along with carbon dioxide?
    answer: temperature
    acceptedAnswers: [the temperature]
  - spell: Which moment would you preserve if you could?

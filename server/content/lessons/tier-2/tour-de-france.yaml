title: Winning From Behind
tier: 2
steps:
  - read: The Tour de France began in 1903 as a stunt to sell a newspaper. The paper's pages were yellow, and so is the jersey that the race leader wears.
  - spell: What color does the leader wear?
    answer: yellow
  - spell: Spell "jersey".
    answer: jersey
  - read: The modern race has 21 stages and covers about 2,000 miles. At high speed, most of a rider's effort goes into pushing air aside.
  - spell: How many stages does the race have?
    answer: 21
    acceptedAnswers: [twenty-one]
  - read: So riders shelter in a pack called the peloton. Helpers take the wind and fetch water to save their leader's strength. One person wins, but never alone.
  - spell: What is the pack of riders called?
    answer: peloton
    acceptedAnswers: [the peloton, a peloton]
  - spell: Who deserves a share of the credit for something you achieved?

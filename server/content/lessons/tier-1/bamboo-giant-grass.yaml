title: The Grass That Builds Towers
tier: 1
steps:
  - read: Bamboo can stand as tall as a tree, but it is a grass. The fastest kinds can grow about three feet in a single day.
  - spell: What kind of plant is bamboo?
    answer: grass
    acceptedAnswers: [a grass]
  - spell: At three feet a day, how many feet could it grow in four days?
    answer: 12
    acceptedAnswers: [twelve]
  - read: Its stems are hollow tubes, light and very strong. Builders in Hong Kong became famous for tying them into scaffolds around skyscrapers.
  - spell: Spell "stems".
    answer: stems
  - read: Some kinds wait more than a century to bloom. Then whole forests flower together and die back, which can leave a panda searching for food.
  - spell: Which animal may go hungry when bamboo dies back?
    answer: panda
    acceptedAnswers: [a panda, pandas]
  - spell: What do you think is worth a very long wait?

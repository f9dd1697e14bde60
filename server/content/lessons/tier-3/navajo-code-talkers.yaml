title: The Code That Held
tier: 3
steps:
  - read: For decades, United States boarding schools punished Navajo children for using their own language. In 1942, the Marines recruited 29 Navajo men to build a code from it.
  - spell: How many men were in that first group?
    answer: 29
    acceptedAnswers: [twenty-nine]
  - spell: Spell "language".
    answer: language
  - read: They invented terms for military equipment. A submarine was an iron fish, and a fighter plane was a hummingbird. They memorized every one.
  - spell: What did "iron fish" mean?
    answer: submarine
    acceptedAnswers: [a submarine]
  - read: The code talkers passed messages far faster than machines could, and the enemy never broke the code. Their work stayed secret until 1968.
  - spell: What were these men called?
    answer: code talkers
    acceptedAnswers: [Navajo code talkers, the code talkers]
  - spell: What is lost when a language is silenced?

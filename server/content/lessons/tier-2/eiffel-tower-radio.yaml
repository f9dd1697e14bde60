title: The Tower That Was Meant to Go
tier: 2
steps:
  - read: The Eiffel Tower was built for a fair in Paris in 1889. Famous artists signed a protest, calling it useless and monstrous.
  - spell: Spell "protest".
    answer: protest
  - read: Its permit lasted only twenty years. Gustave Eiffel searched for ways to make it useful, and it proved to be a superb mast for radio. That saved it.
  - spell: For how many years did the permit last?
    answer: 20
    acceptedAnswers: [twenty]
  - spell: Which technology saved the tower?
    answer: radio
  - read: Iron expands in heat, so the tower stands a little taller in summer. Painters brush on a new coat by hand about every seven years.
  - spell: In which season is the tower tallest?
    answer: summer
  - spell: What have you changed your mind about over time?

title: A Message for the Stars
tier: 2
steps:
  - read: Two spacecraft named Voyager left Earth in 1977 to study the outer planets. They kept going, and both are now in the space between the stars.
  - spell: Spell "Voyager".
    answer: Voyager
  - read: Each carries a record made of copper and coated in gold. It holds pictures, music, the sounds of rain and whales, and greetings in 55 languages.
  - spell: Which metal is under the gold?
    answer: copper
  - spell: In how many languages are the greetings?
    answer: 55
    acceptedAnswers: [fifty-five]
  - read: The cover has diagrams that show how to play it. It may never be found, but it could last a billion years.
  - spell: Spell "billion".
    answer: billion
  - spell: What greeting would you send on behalf of Earth?

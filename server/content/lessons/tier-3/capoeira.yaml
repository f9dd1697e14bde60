title: A Fight, a Dance and a Game
tier: 3
steps:
  - read: Capoeira was created in Brazil by enslaved Africans and their descendants. It blends kicks, dodges and acrobatics into something like a conversation between two bodies.
  - spell: Spell "acrobatics".
    answer: acrobatics
  - read: Players meet inside a ring of singers. The pace is set by the berimbau, a musical bow with one wire string and a hollow gourd.
  - spell: Which instrument sets the pace?
    answer: berimbau
    acceptedAnswers: [the berimbau]
  - spell: How many strings does it have?
    answer: 1
    acceptedAnswers: [one]
  - read: In 1890, Brazil made capoeira a crime, but people kept it alive in secret. In 2014, UNESCO honored it as part of the cultural heritage of humanity.
  - spell: UNESCO honored it as part of humanity's what?
    answer: cultural heritage
    acceptedAnswers: [heritage]
  - spell: Which tradition would you keep alive no matter what?

title: The University in a Prison
tier: 3
steps:
  - read: Nelson Mandela spent 27 years in prison for fighting apartheid, South Africa's system of racial separation. For eighteen of them he was held on Robben Island.
  - spell: What was the system of separation called?
    answer: apartheid
  - spell: How many of his 27 years were spent somewhere other than the island?
    answer: 9
    acceptedAnswers: [nine]
  - read: Prisoners laboring in the lime quarry taught one another history, politics and reading. Mandela studied Afrikaans, the language of his guards, in order to understand them.
  - spell: Which language did he study?
    answer: Afrikaans
  - read: Freed in 1990, he negotiated with the government that had jailed him. Four years later, in the first election open to all races, he became president.
  - spell: Spell "negotiated".
    answer: negotiated
  - spell: What can be gained by understanding an opponent?

title: The Party That Started Hip-Hop
tier: 2
steps:
  - read: In August 1973, Cindy Campbell threw a party in the Bronx to raise money for school clothes. Her brother, known as DJ Kool Herc, played the music.
  - spell: In which part of New York was the party?
    answer: Bronx
    acceptedAnswers: [the Bronx]
  - read: Herc was born in Jamaica and loved its huge sound systems. He noticed that dancers waited for the break, when the singing stopped and the drums took over.
  - spell: In which country was Herc born?
    answer: Jamaica
  - read: With two copies of one record, he could switch back and forth and stretch the break for minutes. Friends rhymed over the rhythm, and a worldwide culture grew.
  - spell: How many copies of the record did he use?
    answer: 2
    acceptedAnswers: [two]
  - spell: Spell "rhythm".
    answer: rhythm
  - read: Today people rap in hundreds of languages, including sign languages, about the places that they come from.
  - spell: Write one line of a song about where you live.

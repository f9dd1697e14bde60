title: The Barefoot Champion
tier: 1
steps:
  - read: Abebe Bikila of Ethiopia was a late addition to his country's Olympic team in 1960. Few people at the marathon in Rome knew his name.
  - spell: In which city was the race?
    answer: Rome
  - read: His new shoes hurt, so he ran barefoot, as he often had in training. Torches lit the ancient road as night fell. He won gold in the fastest time yet recorded.
  - spell: Spell "gold".
    answer: gold
  - spell: What did he choose to run without?
    answer: shoes
    acceptedAnswers: [his shoes]
  - read: Four years later he won again in Tokyo, only weeks after surgery. When a car crash later paralyzed his legs, he took up archery and competed in that.
  - spell: He first won in 1960. In what year did he win again?
    answer: 1964
  - spell: When is it right to do something your own way?

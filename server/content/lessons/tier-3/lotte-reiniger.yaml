title: A Movie Made With Scissors
tier: 3
steps:
  - read: A film is a series of still pictures, usually 24 each second. In stop motion, an artist moves a figure slightly, takes a photograph and moves it again.
  - spell: At 24 a second, how many pictures make ten seconds of film?
    answer: 240
    acceptedAnswers: [two hundred forty, two hundred and forty]
  - spell: What is this way of filming called?
    answer: stop motion
  - read: In Germany, Lotte Reiniger cut jointed figures from black cardboard and lit them from below. Each appeared as a silhouette, a dark shape against the light.
  - spell: Spell "silhouette".
    answer: silhouette
  - read: Her Adventures of Prince Achmed took three years and opened in 1926. It is the oldest surviving animated feature, eleven years older than Disney's Snow White.
  - spell: Spell "animated".
    answer: animated
  - spell: Which story would be worth three years of your patience?
